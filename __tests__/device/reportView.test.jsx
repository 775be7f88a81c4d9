import { native } from './support/nativeModules.js';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import ReportView from '../../src/device/ReportView.jsx';

function nativeProps() {
  render(<ReportView html="<p>Good</p>" accessibilityLabel="Report" />);
  return screen.getByLabelText('Report').props;
}

test('shows the HTML with JavaScript off', () => {
  expect(nativeProps()).toMatchObject({
    newSource: { html: '<p>Good</p>' },
    javaScriptEnabled: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:5550100', false],
])('lets %s load: %s', (url, allowed) => {
  nativeProps().onShouldStartLoadWithRequest({
    nativeEvent: { url, lockIdentifier: 7 },
  });
  expect(
    native.RNCWebViewModule.shouldStartLoadWithLockIdentifier,
  ).toHaveBeenCalledWith(allowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});
