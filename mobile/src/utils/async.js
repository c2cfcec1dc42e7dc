export function sleep(clock, durationMs) {
  return new Promise((resolve) => clock.setTimeout(resolve, durationMs));
}

/** Returns `enqueue(task)`, which runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let previous = Promise.resolve();
  return function enqueue(task) {
    previous = previous.then(task, task);
    return previous;
  };
}
