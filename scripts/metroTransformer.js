// Metro's transformer, except that a JSON file becomes a call of `JSON.parse`. Hermes compiles a literal to instructions
// for each nested value, which takes far more space for the URL parser's IDNA table.
const { Buffer } = require('node:buffer');
const defaultTransformer = require('metro-transform-worker');

/** Hermes stores a string in two bytes a character if any of them is not ASCII. */
function escapeNonAscii(json) {
    return json.replace(/[\u0080-\uffff]/g, character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

function transformFile(config, projectRoot, filename, data, options) {
    if (!filename.endsWith('.json')) {
        return defaultTransformer.transform(config, projectRoot, filename, data, options);
    }
    const source = `module.exports = JSON.parse(${JSON.stringify(escapeNonAscii(data.toString()))});`;
    return defaultTransformer.transform(config, projectRoot, `${filename}.js`, Buffer.from(source), options);
}

module.exports = { transform: transformFile, getCacheKey: defaultTransformer.getCacheKey };
