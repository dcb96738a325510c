import { startAndroidProcess } from './android-process';
import { companionCore } from './mocks/companion-core';

function requireCompanionCore() {
  startAndroidProcess();
  return require('expo').requireNativeModule('CompanionCore');
}

test('throws for a function that Kotlin does not declare', () => {
  expect(() => requireCompanionCore().restartDevice()).toThrow('declares no function or property "restartDevice"');
});

test('throws for a listener of an event that Kotlin does not declare', () => {
  expect(() => requireCompanionCore().addListener('onRestart', jest.fn())).toThrow('declares no event "onRestart"');
});

test('throws when a test emits an event that Kotlin does not declare', () => {
  expect(() => companionCore.emit('onRestart')).toThrow('declares no event "onRestart"');
});

test('throws for more arguments than Kotlin declares', () => {
  expect(() => requireCompanionCore().cancelTimer(1, 2)).toThrow('takes 1 arguments, received 2');
});
