import { act } from '@testing-library/react-native';

import { leaveAppAndReturn } from './setAppState';
import { pressButton } from './userActions';

/** Picks the offered file as on Android, where the picker puts the app in the background. */
export async function pickFileInBackground({ documents }) {
  const file = await documents.pickFile();
  let closePicker;
  const pickedFile = new Promise((resolve) => (closePicker = () => resolve(file)));
  jest.spyOn(documents, 'pickFile').mockReturnValueOnce(pickedFile);

  await pressButton('Open a file');
  await leaveAppAndReturn();
  await act(async () => closePicker());
}
