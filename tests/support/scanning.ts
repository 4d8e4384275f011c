import { fireEvent, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import { View } from 'react-native';
import { createFakeScanner } from '../../dev/device/createFakeScanner';

export const createCamera = (parts = {}) => ({
  ...createFakeScanner((props) => createElement(View, { ...props, testID: 'viewfinder' })),
  ...parts,
});

export async function showToCamera(code) {
  fireEvent(await screen.findByTestId('viewfinder'), 'code', code);
}

/** As a scanner that types does: the code, then Enter. */
export async function scan(code, label = 'امسح الباركود') {
  fireEvent(await screen.findByLabelText(label), 'submitEditing', { nativeEvent: { text: code } });
}
