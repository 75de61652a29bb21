import { Segmented } from '@/components/kit';
import { ROUTES } from '@/navigation/routes';
import { SiteMapContext, siteMapOf } from '@/navigation/site-map';
import { Tabs } from '@/navigation/tabs';
import { NavigationContainer } from '@react-navigation/native';
import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

jest.mock('@/navigation/route-view', () => ({ RouteView: () => null }));

const OPTIONS = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map' },
] as const;

function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 360, height: 740, scale: 3, fontScale } });
}

async function renderManagerTabs(fontScale: number): Promise<void> {
  setFontScale(fontScale);
  await renderAsync(
    <SiteMapContext value={siteMapOf(ROUTES, 'manager')}>
      <NavigationContainer>
        <Tabs />
      </NavigationContainer>
    </SiteMapContext>,
  );
}

async function renderSegmented(fontScale: number): Promise<void> {
  setFontScale(fontScale);
  await renderAsync(<Segmented label="View" options={OPTIONS} value="list" onChange={jest.fn()} />);
}

it('shows segment labels at the default font scale', async () => {
  await renderSegmented(1);
  expect(screen.getByText('Map')).toBeOnTheScreen();
});

it('replaces segment labels with named icons at a font scale of 2', async () => {
  await renderSegmented(2);
  expect(screen.queryByText('Map')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Map' })).toBeOnTheScreen();
});

it('scales tab labels on Android, and leaves them to the large content viewer on iOS', async () => {
  await renderManagerTabs(1.2);
  expect(screen.getByText('Reports')).toHaveStyle({
    fontSize: Platform.select({ android: 12.6, ios: 10.5 }),
  });
});

it('keeps the accessible name of an unselected tab at a font scale of 2', async () => {
  await renderManagerTabs(2);
  expect(screen.getByLabelText(/^Reports/)).toBeOnTheScreen();
});
