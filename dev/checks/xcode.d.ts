declare module 'xcode' {
  interface Reference {
    value: string;
  }

  /** Objects by type and id. */
  export interface ProjectObjects {
    PBXBuildFile: Record<string, { fileRef: string }>;
    PBXFileReference: Record<string, { path: string }>;
    PBXGroup: Record<string, { path?: string; children: Reference[] }>;
  }

  export interface BuildPhase {
    files: Reference[];
  }

  interface Project {
    hash: { project: { objects: ProjectObjects } };
    parseSync(): Project;
    getFirstProject(): { firstProject: { mainGroup: string } };
    getFirstTarget(): { uuid: string };
    pbxSourcesBuildPhaseObj(targetId: string): BuildPhase;
    pbxResourcesBuildPhaseObj(targetId: string): BuildPhase;
  }

  export function project(path: string): Project;
}
