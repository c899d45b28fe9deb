// The system's location, notification and sound services, with the rules that their native modules enforce.
import { EventEmitter } from 'node:events';
import { AppState, Linking, Platform } from 'react-native';

const events = new EventEmitter().setMaxListeners(0);
const tasks = new Map();

export const system = {};

export function resetServices() {
  Object.assign(system, {
    /** How the agent answers a prompt. */
    allows: { location: true, notifications: true },
    asked: { location: false, notifications: false },
    tracking: undefined,
    channels: new Map(),
    pushToken: 'ab'.repeat(32),
    registeredForPush: false,
    lastTap: null,
    heard: [],
    opened: [],
  });
  Linking.openURL = jest.fn(async (url) => system.opened.push(url));
  Linking.openSettings = jest.fn(async () => {});
  AppState.currentState = 'active';
  AppState.addEventListener = (_name, listener) => on('appState')(listener);
}

const on = (name) => (listener) => {
  events.on(name, listener);
  return { remove: () => events.off(name, listener) };
};

const permission = (name) => async () => ({
  granted: system.asked[name] && system.allows[name],
  canAskAgain: !system.asked[name],
});

const prompt = (name) => () => {
  system.asked[name] = true;
  return permission(name)();
};

export function setAppState(state) {
  AppState.currentState = state;
  events.emit('appState', state);
}

export function deliverFix({ lat, lng }) {
  const locations = [{ coords: { latitude: lat, longitude: lng }, timestamp: Date.now() }];
  return tasks.get(system.tracking.task)({ data: { locations }, error: null });
}

export function deliverPush(data) {
  events.emit('push', { request: { content: { data } } });
  return system.handler.handleNotification();
}

export function tapPush(data) {
  system.lastTap = { notification: { request: { content: { data } } } };
  events.emit('tap', system.lastTap);
}

export const taskManager = { defineTask: (name, task) => tasks.set(name, task) };

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: permission('location'),
  requestForegroundPermissionsAsync: prompt('location'),
  hasServicesEnabledAsync: async () => true,
  watchPositionAsync: async (_options, listener) => on('fix')(listener),
  async startLocationUpdatesAsync(task, options) {
    if (!(await permission('location')()).granted) throw new Error('Not authorized to use location services');
    if (Platform.OS === 'android' && (!options.foregroundService || AppState.currentState !== 'active'))
      throw new Error('A foreground service is needed, and cannot start in the background');
    system.tracking = { task, options };
  },
  hasStartedLocationUpdatesAsync: async (task) => system.tracking?.task === task,
  async stopLocationUpdatesAsync() {
    if (!system.tracking) throw new Error('Task not found');
    system.tracking = undefined;
  },
};

export const notifications = {
  AndroidImportance: { HIGH: 6, MAX: 7 },
  setNotificationHandler: (handler) => (system.handler = handler),
  setNotificationChannelAsync: async (id, channel) => system.channels.set(id, channel),
  getPermissionsAsync: permission('notifications'),
  requestPermissionsAsync: () =>
    Platform.OS === 'android' && system.channels.size === 0 ? permission('notifications')() : prompt('notifications')(),
  async getDevicePushTokenAsync() {
    system.registeredForPush = true;
    const token = { type: Platform.OS, data: system.pushToken };
    events.emit('token', token);
    return token;
  },
  unregisterForNotificationsAsync: async () => (system.registeredForPush = false),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => (system.lastTap = null),
  addPushTokenListener: on('token'),
  addNotificationReceivedListener: on('push'),
  addNotificationResponseReceivedListener: on('tap'),
};

export const audio = {
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: (source) => ({ seekTo: async () => {}, pause() {}, play: () => system.heard.push(source) }),
};

export const speech = { speak: (text) => system.heard.push(text), stop: async () => {} };
