// Runs a `flask` command with the development settings: npm run flask -- db migrate -m "Add X"
import { buildEnvironment, exitWithError, getDevStackOptions, runPython } from './stack';

try {
  const environment = buildEnvironment(getDevStackOptions('127.0.0.1'));
  process.stdout.write(runPython(environment, 'flask', ...process.argv.slice(2)));
} catch (error) {
  exitWithError(error);
}
