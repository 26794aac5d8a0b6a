import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import 'react-native-gesture-handler/jestSetup';
import { FAKED_ADAPTERS } from './device-fakes';

// React notes a stack for every element that it makes, and jest's own limit is 100 frames.
Error.stackTraceLimit = 20;

for (const adapter of FAKED_ADAPTERS) jest.mock(adapter);

jest.mock('expo-sqlite', () => require('./fake-expo-sqlite'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@legendapp/list/react-native', () => require('./fake-legend-list'));

i18n.setMessagesCompiler(compileMessage).loadAndActivate({ locale: 'en', messages: {} });
