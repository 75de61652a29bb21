import { Segmented } from '@/components/kit';
import { renderAsync, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

const OPTIONS = [
  { value: 'list', label: 'List', icon: 'list' },
  { value: 'map', label: 'Map', icon: 'map' },
] as const;

async function renderSegmented(fontScale: number): Promise<void> {
  Dimensions.set({ window: { width: 360, height: 740, scale: 3, fontScale } });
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
