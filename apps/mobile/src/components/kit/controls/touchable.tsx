import type { KeyboardEvent, ReactNode, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';

const PRESSED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab'];

// react-native-web answers the space bar on buttons only.
const spaceBarPresses: object = {
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ') return;
    event.preventDefault();
    event.currentTarget.click();
  },
};

export function Touchable({ role = 'button', ...props }: PressableProps & { ref?: Ref<View> }): ReactNode {
  const needsSpaceBar = Platform.OS === 'web' && PRESSED_BY_SPACE.includes(role);
  return <Pressable role={role} {...(needsSpaceBar && spaceBarPresses)} {...props} />;
}
