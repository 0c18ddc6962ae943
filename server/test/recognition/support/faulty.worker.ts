export function doubleNumber(value: number) {
  return value * 2;
}

export function exitThread(exitCode: number) {
  process.exit(exitCode);
}

export function blockThread() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}
