// Extracts comparable method signatures from generated specs and from the classes that implement them.

const KOTLIN_TYPE_BY_JAVA_PRIMITIVE: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

function listCaptures(text: string, pattern: RegExp): string[] {
    return [...text.matchAll(pattern)].map(([, capture]) => capture);
}

/** Returns `name(Type, Type)` for each abstract method, with Kotlin's type names. */
export function listJavaSignatures(source: string): string[] {
    return [...source.matchAll(/^\s*public abstract .+ (\w+)\((.*)\);/gm)].map(([, name, parameters]) => {
        const types = listCaptures(parameters, /(\w+) \w+(?:,|$)/g);
        return `${name}(${types.map(type => KOTLIN_TYPE_BY_JAVA_PRIMITIVE[type] ?? type).join(', ')})`;
    });
}

/** Returns `name(Type, Type)` for each overriding method. */
export function listKotlinSignatures(source: string): string[] {
    return [...source.matchAll(/^\s*override fun (\w+)\(([^)]*)\)/gm)].map(
        ([, name, parameters]) => `${name}(${listCaptures(parameters, /:\s*(\w+)/g).join(', ')})`,
    );
}

/** Returns `name:(Type) label:(Type)` for each instance method that `source` declares or defines. */
export function listObjectiveCSignatures(source: string): string[] {
    return listCaptures(source, /^-\s*\([^)]*\)([^;{]+)[;{]/gm).map(declaration => {
        const parts = [...declaration.matchAll(/(\w+)\s*:\s*\((?:nullable |nonnull )?(\w+)/g)];
        return parts.map(([, label, type]) => `${label}:(${type})`).join(' ') || declaration.trim();
    });
}
