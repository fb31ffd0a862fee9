/** The button of a banner or an empty state. */
export interface LabelledAction {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}
