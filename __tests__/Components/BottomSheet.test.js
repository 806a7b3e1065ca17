import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  ScrollView,
} from 'react-native';
import BottomSheet from '../../src/Components/BottomSheet';
import Button from '../../src/Components/Button';
import SheetHost from '../../src/Components/SheetHost';
import useSheet from '../../src/Hooks/useSheet';
import { renderThemed } from '../support/renderThemed';
import { pressButton } from '../support/shellSteps';

const Stack = createStackNavigator();

const ScreenWithSheet = () => {
  const sheet = useSheet();

  return (
    <SheetHost>
      <Button title="Open" onPress={sheet.open} />
      <BottomSheet
        title="Options"
        visible={sheet.visible}
        onClose={sheet.close}
      />
    </SheetHost>
  );
};

const showSheet = async () => {
  renderThemed(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="Example" component={ScreenWithSheet} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await pressButton('Open');
  await screen.findByText('Options');
};

afterEach(() => {
  jest.useRealTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test('an open sheet hides the screen beneath from screen readers', async () => {
  await showSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('screen readers announce the title of a sheet that opens', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();

  await showSheet();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Options',
  );
});

test('a sheet that the keyboard shrinks scrolls to its buttons', async () => {
  await showSheet();
  const scrollToEnd = jest.spyOn(ScrollView.prototype, 'scrollToEnd');
  scrollToEnd.mockClear();
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);

  fireEvent(screen.getByText('Options'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 320, height: 200 } },
  });

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test('a press on the backdrop closes the sheet', async () => {
  await showSheet();

  await pressButton('Dismiss sheet');

  expect(screen.queryByText('Options')).toBeNull();
});

test("Android's back button closes the sheet and goes no further", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await showSheet();
  // Android calls the most recently added listener first.
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(screen.queryByText('Options')).toBeNull();
});

test('a sheet that is reopened during its closing animation ends up open', async () => {
  await showSheet();
  jest.useFakeTimers({ advanceTimers: true });

  await pressButton('Dismiss sheet');
  await pressButton('Open');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Options')).toBeOnTheScreen();
});

test('the end of a closing animation does not replace a reopened sheet', async () => {
  await showSheet();
  jest.useFakeTimers({ advanceTimers: true });

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss sheet' }));
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  const title = await screen.findByText('Options');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(title).toBeOnTheScreen();
});
