import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';

const OBJECT_ID = /\b[0-9A-F]{24}\b/g;
const PATH_BUILD_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS'];

/** The fields of a `project.pbxproj` object that locate files. */
interface ProjectObject {
    mainGroup?: string;
    children?: string[];
    path?: string;
    sourceTree?: string;
    buildSettings?: Record<string, unknown>;
}

interface Project {
    objects: Record<string, ProjectObject | undefined>;
    rootObject: string;
}

function listDanglingIds(project: Project): string[] {
    return [...new Set(JSON.stringify(project).match(OBJECT_ID))].filter(objectId => !project.objects[objectId]);
}

/** Lists the paths of a group or file and its descendants. SDK files and build products are left out. */
function listGroupPaths(project: Project, objectId: string, parentPath: string): string[] {
    const { children = [], path: ownPath = '', sourceTree } = project.objects[objectId] ?? {};
    if (sourceTree !== '<group>' && sourceTree !== 'SOURCE_ROOT') {
        return [];
    }
    const fullPath = sourceTree === '<group>' ? path.join(parentPath, ownPath) : ownPath;
    return [fullPath, ...children.flatMap(childId => listGroupPaths(project, childId, fullPath))];
}

function listBuildSettingPaths(project: Project): string[] {
    return Object.values(project.objects)
        .flatMap(object => PATH_BUILD_SETTINGS.map(name => object?.buildSettings?.[name]))
        .filter(value => typeof value === 'string');
}

/** Checks that every object and file that the `.xcodeproj` at `projectPath` refers to exists. */
export function checkXcodeProject(projectPath: string): string[] {
    const project = parse(readFileSync(path.join(projectPath, 'project.pbxproj'), 'utf8')) as Project;
    const mainGroupId = project.objects[project.rootObject]?.mainGroup;
    if (!mainGroupId) {
        return [`rootObject=${project.rootObject} has no mainGroup`];
    }
    const referencedPaths = new Set([...listGroupPaths(project, mainGroupId, ''), ...listBuildSettingPaths(project)]);
    const missingPaths = [...referencedPaths]
        // `pod install` creates Pods.
        .filter(relativePath => relativePath.split(path.sep)[0] !== 'Pods')
        .filter(relativePath => !existsSync(path.join(path.dirname(projectPath), relativePath)));

    return [
        ...listDanglingIds(project).map(objectId => `object ${objectId} is referenced but not defined`),
        ...missingPaths.map(relativePath => `${relativePath} is referenced but does not exist`),
    ];
}
