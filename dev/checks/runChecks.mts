/** Returns one message for each problem found. */
type Check = () => string[];

/** Runs every check, prints the results and sets a failing exit code if any has a problem. */
export function runChecks(checks: Record<string, Check>) {
  for (const [name, check] of Object.entries(checks)) {
    const problems = check();
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    for (const problem of problems) {
      console.log(`  ${problem}`);
      process.exitCode = 1;
    }
  }
}
