import { basename, join } from 'node:path';
import { difference } from 'es-toolkit';
import { project, type BuildPhase, type ProjectObjects } from 'xcode';
import { listFiles, readText } from './workspace.mts';

const APP_DIRECTORY = 'ios/Listwren';
const listAppFonts = () => listFiles('assets/fonts', '.ttf');

/** Returns `[id, path]` for the file `id`, or for each file under the group `id`. */
function resolvePaths(objects: ProjectObjects, id: string, parentPath: string): [string, string][] {
  const group = objects.PBXGroup[id];
  const relativePath = (group ?? objects.PBXFileReference[id])?.path ?? '';
  const path = join(parentPath, relativePath.replaceAll('"', ''));
  return group
    ? group.children.flatMap(child => resolvePaths(objects, child.value, path))
    : [[id, path]];
}

/** Checks that the target builds exactly the source and resource files on disk. */
export function checkTargetFiles(): string[] {
  const xcodeProject = project('ios/Listwren.xcodeproj/project.pbxproj').parseSync();
  const { objects } = xcodeProject.hash.project;
  const { mainGroup } = xcodeProject.getFirstProject().firstProject;
  const targetId = xcodeProject.getFirstTarget().uuid;
  const pathsById = new Map(resolvePaths(objects, mainGroup, 'ios'));

  function comparePhase(phase: BuildPhase, expectedPaths: string[]) {
    const paths = phase.files.map(
      ({ value: id }) => pathsById.get(objects.PBXBuildFile[id]?.fileRef ?? '') ?? id,
    );
    return [
      ...difference(expectedPaths, paths).map(path => `${path} is not in the target`),
      ...difference(paths, expectedPaths).map(path => `${path} is in the target but was not found`),
    ];
  }

  return [
    ...comparePhase(
      xcodeProject.pbxSourcesBuildPhaseObj(targetId),
      listFiles(APP_DIRECTORY, '.swift', '.m', '.mm'),
    ),
    ...comparePhase(xcodeProject.pbxResourcesBuildPhaseObj(targetId), [
      ...listFiles(APP_DIRECTORY, '.xcassets', '.xcprivacy'),
      ...listAppFonts(),
    ]),
  ];
}

/** Checks `UIAppFonts`. The Ionicons pod bundles its font but cannot register it. */
export function checkRegisteredFonts(): string[] {
  const infoPlist = readText(`${APP_DIRECTORY}/Info.plist`);
  const fontEntries = infoPlist.match(/<key>UIAppFonts<\/key>.*?<\/array>/s)?.[0] ?? '';
  const iconFonts = listFiles('node_modules/@react-native-vector-icons/ionicons/fonts', '.ttf');
  return [...listAppFonts(), ...iconFonts]
    .map(path => basename(path))
    .filter(fileName => !fontEntries.includes(`<string>${fileName}</string>`))
    .map(fileName => `${fileName} is not in UIAppFonts`);
}
