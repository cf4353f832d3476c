import { createTaskQueue } from './taskQueue.js';

export function createSettingsService(storage) {
  const enqueueTask = createTaskQueue();
  const loadSettings = async () => (await storage.readValue('settings')) ?? {};

  const updateSettings = (changes) =>
    enqueueTask(async () => {
      await storage.writeValue('settings', { ...(await loadSettings()), ...changes });
    });

  return { loadSettings, updateSettings };
}
