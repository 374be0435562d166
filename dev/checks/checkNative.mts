// Checks the iOS project as far as is possible without Xcode. Nothing is compiled.
import { checkConfiguration } from './configuration.mts';
import { runChecks } from './runChecks.mts';
import { findSwiftErrorLines } from './swiftSyntax';
import { checkTurboModules } from './turboModules.mts';
import { listFiles, readText } from './workspace.mts';
import { checkRegisteredFonts, checkTargetFiles } from './xcodeTarget.mts';

const checkSwiftSyntax = () =>
  listFiles('ios/Listwren', '.swift').flatMap(path =>
    findSwiftErrorLines(readText(path)).map(line => `${path}:${line}: syntax error`),
  );

runChecks({
  'Swift syntax': checkSwiftSyntax,
  'Codegen and selectors': checkTurboModules,
  'Target membership': checkTargetFiles,
  'Registered fonts': checkRegisteredFonts,
  Configuration: checkConfiguration,
});
