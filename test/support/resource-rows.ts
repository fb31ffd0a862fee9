import { screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** FlashList positions its cells absolutely, so their order in the tree is not the visible one. */
function getCellTop(element: ReturnType<typeof screen.getByTestId>): number {
  const { position, top } = StyleSheet.flatten(element.props.style) ?? {};
  return position === 'absolute' ? top : getCellTop(element.parent);
}

/** The names in the Overview, from top to bottom. */
export function getResourceNames() {
  return screen
    .getAllByTestId('resource-row')
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map((row) => within(row).getAllByText(/./)[0].props.children);
}
