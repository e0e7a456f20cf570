/** Sets text as glyph outlines from the bundled fonts, so that a diagram needs no system font. */
import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import type { Point, Size } from './geometry';
import { createElement } from './svg';

/** `height` is that of a capital letter. `pathData` is in font units, with y growing upward. */
export interface TextShape extends Size {
  content: string;
  pathData: string;
  scale: number;
}

interface Outline {
  pathData: string;
  advance: number;
}

function openFont(modulePath: string): Font {
  return openSync(createRequire(import.meta.url).resolve(modulePath)) as Font;
}

const FONTS = {
  sans: openFont('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  mono: openFont('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf'),
};
type FontName = keyof typeof FONTS;

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Designators and captions repeat from one airport to the next. */
const outlineCache = new Map<string, Outline>();

export function hasGlyphs(content: string, fontName: FontName): boolean {
  return FONTS[fontName].glyphsForString(content).every((glyph) => glyph.id !== 0);
}

function createOutline(content: string, font: Font): Outline {
  const { glyphs, positions } = font.layout(content);
  let pathData = '';
  let advance = 0;
  for (const [index, glyph] of glyphs.entries()) {
    pathData += glyph.path.translate(advance, 0).toSVG();
    advance += positions[index]?.xAdvance ?? glyph.advanceWidth;
  }
  return { pathData, advance };
}

/** Shrinks the text below `fontSize` if it would be wider than `maxWidth`. */
export function shapeText(
  content: string,
  fontName: FontName,
  fontSize: number,
  maxWidth = Infinity,
): TextShape {
  const font = FONTS[fontName];
  const outlineKey = `${fontName}:${content}`;
  const outline = outlineCache.get(outlineKey) ?? createOutline(content, font);
  outlineCache.set(outlineKey, outline);
  const { pathData, advance } = outline;
  const scale = Math.min(fontSize / font.unitsPerEm, maxWidth / advance);
  return { content, pathData, scale, width: advance * scale, height: font.capHeight * scale };
}

/** Draws `text` vertically centered on `anchor`. */
export function drawText(
  text: TextShape,
  color: string,
  anchor: Point = { x: 0, y: 0 },
  alignment: keyof typeof ALIGNMENT_FRACTIONS = 'center',
): string {
  const left = anchor.x - text.width * ALIGNMENT_FRACTIONS[alignment];
  const transform = `translate(${left} ${anchor.y + text.height / 2}) scale(${text.scale} ${-text.scale})`;
  return createElement('path', { d: text.pathData, fill: color, transform });
}
