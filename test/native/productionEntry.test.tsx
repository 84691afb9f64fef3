import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { deleteApp, getApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { RELEASE_SETTINGS } from '../release/releaseSettings';

const WAIT_OPTIONS = { timeout: 60_000 };

test('the production entry reaches Sign-in with its real storage and Firebase wiring', async () => {
  Object.assign(process.env, RELEASE_SETTINGS);
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);
  expect(await screen.findByRole('button', { name: 'Sign in' }, WAIT_OPTIONS)).toBeEnabled();

  await getAuth().authStateReady();
  expect(getAuth()).toMatchObject({ currentUser: null, emulatorConfig: null });
  expect(Object.values(getApp().options)).toEqual(Object.values(RELEASE_SETTINGS));

  await userEvent.press(screen.getByRole('button', { name: /^Language/ }));
  await userEvent.press(screen.getByText(/Português/));
  expect(await screen.findByRole('button', { name: 'Entrar' }, WAIT_OPTIONS)).toBeEnabled();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).not.toEqual([]), WAIT_OPTIONS);
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).not.toContain('pt-BR');
  expect(setItemAsync).toHaveBeenCalled();
  expect(fetchSpy).not.toHaveBeenCalled();

  screen.unmount();
  await deleteApp(getApp());
});
