export { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

// That module installs Reanimated's partial mock, which has no CSS animations. The real package runs under Jest.
jest.dontMock('react-native-reanimated');
