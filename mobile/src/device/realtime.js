export const realtimeDependencies = {};

export function defineBackgroundTasks() {}
