// Converts the layers in design/icons to Android vector drawables and iOS images. Needs rsvg-convert on PATH.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DomUtils, parseDocument } from 'htmlparser2';

const ANDROID_DRAWABLE_DIRECTORY = 'android/app/src/main/res/drawable';
const IOS_ASSET_CATALOG = 'ios/Atoll/Images.xcassets';

/** Layers use the 108-unit canvas of an adaptive icon. An iOS image is a centered crop of it. */
const APP_ICON_VIEW_BOX = '14 14 80 80';
const LAUNCH_LOGO_VIEW_BOX = '18 18 72 72';
const APP_ICON_PIXEL_SIZE = 1024;
const LAUNCH_LOGO_POINT_SIZE = 112;

const DRAWABLE_ATTRIBUTE_BY_SVG_ATTRIBUTE = {
    fill: 'fillColor',
    stroke: 'strokeColor',
    'stroke-width': 'strokeWidth',
    'stroke-linecap': 'strokeLineCap',
    d: 'pathData',
};

function readPathElements(layerName: string): ReturnType<typeof DomUtils.getElementsByTagName> {
    const document = parseDocument(readFileSync(`design/icons/${layerName}.svg`, 'utf8'), { xmlMode: true });
    return DomUtils.getElementsByTagName('path', document);
}

function formatDrawablePath(svgAttributes: Record<string, string>): string {
    const attributeLines = Object.entries(DRAWABLE_ATTRIBUTE_BY_SVG_ATTRIBUTE)
        .filter(([svgName]) => svgName in svgAttributes && svgAttributes[svgName] !== 'none')
        .map(([svgName, drawableName]) => `        android:${drawableName}="${svgAttributes[svgName]}"`);
    return `    <path\n${attributeLines.join('\n')} />`;
}

function writeVectorDrawable(layerName: string): void {
    const paths = readPathElements(layerName).map(element => formatDrawablePath(element.attribs));
    const drawable = `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from design/icons/${layerName}.svg by scripts/buildIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
${paths.join('\n')}
</vector>
`;
    writeFileSync(`${ANDROID_DRAWABLE_DIRECTORY}/ic_launcher_${layerName}.xml`, drawable);
}

function writeIosImage(assetPath: string, layerNames: string[], viewBox: string, pixelSize: number): void {
    const markup = DomUtils.getOuterHTML(layerNames.flatMap(readPathElements), { xmlMode: true });
    execFileSync('rsvg-convert', [`--width=${pixelSize}`, `--output=${IOS_ASSET_CATALOG}/${assetPath}`], {
        input: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${markup}</svg>`,
    });
}

process.chdir(path.resolve(__dirname, '..'));
['background', 'foreground', 'monochrome'].forEach(writeVectorDrawable);
writeIosImage('AppIcon.appiconset/AppIcon.png', ['background', 'foreground'], APP_ICON_VIEW_BOX, APP_ICON_PIXEL_SIZE);
for (const scale of [2, 3]) {
    const assetPath = `LaunchLogo.imageset/LaunchLogo@${scale}x.png`;
    writeIosImage(assetPath, ['foreground'], LAUNCH_LOGO_VIEW_BOX, LAUNCH_LOGO_POINT_SIZE * scale);
}
