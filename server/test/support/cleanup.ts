const steps: (() => unknown)[] = [];

/** Runs after the current test, latest first. */
export const onTestEnd = (step: () => unknown) => {
  steps.push(step);
};

afterEach(async () => {
  for (const step of steps.splice(0).reverse()) {
    await step();
  }
});
