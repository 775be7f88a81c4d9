import { StyleSheet } from 'react-native';

// The first lets touches through the view itself; the second through its children too.
export const { PASS_TOUCHES, IGNORE_TOUCHES } = StyleSheet.create({
  PASS_TOUCHES: { pointerEvents: 'box-none' },
  IGNORE_TOUCHES: { pointerEvents: 'none' },
});
