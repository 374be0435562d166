import { join } from 'node:path';
import packageJson from '../../package.json';
import { findSelectorProblems } from './selectors';
import { createOutputDirectory, readText, runReactNative } from './workspace.mts';

const MODULES_DIRECTORY = 'ios/Listwren/Modules';
const { name: specName, ios } = packageJson.codegenConfig;

function generateSpecHeader() {
  const outputPath = createOutputDirectory();
  runReactNative('codegen', { path: '.', platform: 'ios', outputPath });
  return readText(join(outputPath, 'build/generated/ios/ReactCodegen', specName, `${specName}.h`));
}

/** By convention, `XModule.swift` implements the module `NativeX`. */
export function checkTurboModules(): string[] {
  const header = generateSpecHeader();
  return Object.entries(ios.modulesProvider).flatMap(([moduleName, adapterClass]) =>
    findSelectorProblems({
      protocol: header.match(new RegExp(`@protocol ${moduleName}Spec .*?@end`, 's'))?.[0] ?? '',
      adapter: readText(`${MODULES_DIRECTORY}/${adapterClass}.mm`),
      swift: readText(`${MODULES_DIRECTORY}/${moduleName.replace(/^Native/, '')}Module.swift`),
    }).map(problem => `${moduleName}: ${problem}`),
  );
}
