import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listDevelopmentModules } from '../../scripts/nativeChecks/bundles';
import {
    listJavaSignatures,
    listKotlinSignatures,
    listObjectiveCSignatures,
} from '../../scripts/nativeChecks/methodSignatures';
import { runCommand } from '../../scripts/nativeChecks/runCommand';
import { checkXcodeProject } from '../../scripts/nativeChecks/xcodeProject';

describe('method signatures', () => {
    it('gives a generated Java method the signature of its Kotlin override', () => {
        const java = '  public abstract void setZoom(String pageId, double zoomPercent);';
        const kotlin = '    override fun setZoom(\n        pageId: String,\n        zoomPercent: Double,\n    ) = Unit';

        expect(listJavaSignatures(java)).toEqual(['setZoom(String, Double)']);
        expect(listKotlinSignatures(kotlin)).toEqual(['setZoom(String, Double)']);
    });

    it.each(['fun goBack(pageId: String) {}', '// override fun goBack(pageId: String) {}'])(
        'finds no Kotlin override in %j',
        source => {
            expect(listKotlinSignatures(source)).toEqual([]);
        },
    );

    it.each([
        ['- (void)startMonitoring;', 'startMonitoring'],
        ['- (void)startMonitoring\n{\n}', 'startMonitoring'],
        [
            '- (void)setZoom:(NSString *)pageId\n  zoomPercent:(double)percent {}',
            'setZoom:(NSString) zoomPercent:(double)',
        ],
    ])('reads the Objective-C method %j', (source, expected) => {
        expect(listObjectiveCSignatures(source)).toEqual([expected]);
    });
});

describe('listDevelopmentModules', () => {
    it('lists the modules of top-level development directories only', () => {
        const modulePaths = ['dev/logins.ts', 'test/fakes/engine.ts', 'src/device.ts', 'node_modules/a/dev/index.js'];

        const developmentModules = listDevelopmentModules(modulePaths.map(modulePath => path.resolve(modulePath)));

        expect(developmentModules).toEqual(['dev/logins.ts', 'test/fakes/engine.ts']);
    });
});

describe('runCommand', () => {
    it('reports a missing program in one line', () => {
        expect(() => runCommand('missing-linter', [])).toThrow(/^missing-linter is not on PATH; install it first$/);
    });

    it('reports the status and output of a program that fails', () => {
        expect(() => runCommand(process.execPath, ['-p', 'process.exitCode = 3'])).toThrow(/status=3\n.*3/);
    });
});

describe('checkXcodeProject', () => {
    const [PROJECT_ID, GROUP_ID, FILE_ID, UNDEFINED_ID] = ['A', 'B', 'C', 'D'].map(digit => digit.repeat(24));
    let directory;

    beforeEach(() => {
        directory = mkdtempSync(path.join(tmpdir(), 'atoll-xcode-'));
        writeFileSync(path.join(directory, 'App.swift'), '');
    });

    afterEach(() => rmSync(directory, { recursive: true }));

    function writeProject({ childId = FILE_ID, fileName = 'App.swift' }) {
        const projectPath = path.join(directory, 'App.xcodeproj');
        mkdirSync(projectPath);
        writeFileSync(
            path.join(projectPath, 'project.pbxproj'),
            `{
                objects = {
                    ${PROJECT_ID} = { isa = PBXProject; mainGroup = ${GROUP_ID}; };
                    ${GROUP_ID} = { isa = PBXGroup; children = (${childId},); sourceTree = "<group>"; };
                    ${FILE_ID} = { isa = PBXFileReference; path = ${fileName}; sourceTree = "<group>"; };
                };
                rootObject = ${PROJECT_ID};
            }`,
        );
        return projectPath;
    }

    it('accepts a consistent project', () => {
        expect(checkXcodeProject(writeProject({}))).toEqual([]);
    });

    it('reports a dangling object id', () => {
        expect(checkXcodeProject(writeProject({ childId: UNDEFINED_ID }))).toEqual([
            expect.stringContaining(UNDEFINED_ID),
        ]);
    });

    it('reports a missing file', () => {
        expect(checkXcodeProject(writeProject({ fileName: 'Deleted.swift' }))).toEqual([
            expect.stringContaining('Deleted.swift'),
        ]);
    });
});
