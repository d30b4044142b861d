import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 10000});

const ignoreConsoleMessages = (method, pattern) => {
  const printMessage = console[method];
  console[method] = (message, ...values) => {
    if (!pattern.test(message)) {
      printMessage(message, ...values);
    }
  };
};

// The test renderer has no native views for the bottom sheet to find.
ignoreConsoleMessages('warn', /scrollable node handle/);
// The real core sends its events from a timer, which is outside act().
ignoreConsoleMessages('error', /not wrapped in act/);
