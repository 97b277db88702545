import { readFileSync } from 'node:fs';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { listSourceFiles } from './listSourceFiles';

/** No grammar reads Objective-C++, so `.mm` files are covered by the specs check only. */
const GRAMMARS = [
    { extensions: ['.swift'], wasmModule: '@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm' },
    { extensions: ['.h', '.m'], wasmModule: 'tree-sitter-objc/tree-sitter-objc.wasm' },
];

/** These expand to pragmas. tree-sitter has no preprocessor and rejects them. */
const NULLABILITY_MACROS = /\bNS_ASSUME_NONNULL_(BEGIN|END)\b/g;

function findInnermostErrors(node: Node): Node[] {
    const invalidChildren = node.children.filter(child => child.hasError);
    return invalidChildren.length > 0 ? invalidChildren.flatMap(findInnermostErrors) : [node];
}

function listSyntaxErrors(parser: Parser, filePath: string): string[] {
    const tree = parser.parse(readFileSync(filePath, 'utf8').replace(NULLABILITY_MACROS, ''));
    if (!tree) {
        throw new Error(`tree-sitter returned no tree for ${filePath}`);
    }
    const errorNodes = tree.rootNode.hasError ? findInnermostErrors(tree.rootNode) : [];
    return errorNodes.map(({ startPosition: { row, column } }) => `${filePath}:${row + 1}:${column + 1}: syntax error`);
}

/** Parses the Swift and Objective-C files under `directory`. */
export async function checkAppleSyntax(directory: string): Promise<string[]> {
    await Parser.init();
    const problems: string[] = [];
    for (const { extensions, wasmModule } of GRAMMARS) {
        const parser = new Parser().setLanguage(await Language.load(require.resolve(wasmModule)));
        problems.push(
            ...listSourceFiles(directory, extensions).flatMap(filePath => listSyntaxErrors(parser, filePath)),
        );
    }
    return problems;
}
