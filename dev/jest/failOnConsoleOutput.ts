import { format } from 'node:util';

// Messages are collected, not thrown, because React and promise chains would catch the exception.
// A test that expects a message replaces the method: jest.spyOn(console, 'error').mockImplementation().
const messages: string[] = [];

for (const method of ['error', 'warn'] as const) {
  console[method] = (...values: unknown[]) => {
    messages.push(`console.${method}: ${format(...values)}`);
  };
}

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.splice(0).join('\n\n')}`);
  }
});
