import type { ViewRasterizer } from '@/src/services/sharing/ViewRasterizer';

/** An SVG image cannot use the page's fonts, so text is drawn on the canvas directly. */
function drawText(context: CanvasRenderingContext2D, text: SVGTextElement, scale: number): void {
  const { fontSize, fontFamily, fill, textAnchor } = getComputedStyle(text);
  context.setTransform(new DOMMatrix().scale(scale).multiply(text.getCTM() ?? undefined));
  context.font = `${fontSize} ${fontFamily}`;
  context.fillStyle = fill;
  context.textAlign = textAnchor === 'middle' ? 'center' : (textAnchor as CanvasTextAlign);
  context.fillText(text.textContent, text.x.baseVal[0].value, text.y.baseVal[0].value);
}

/** Rasterises a view that contains one SVG, in place of react-native-view-shot. */
export const svgViewRasterizer: ViewRasterizer = {
  async capturePng(view, sizePx) {
    const svg = (view as unknown as HTMLElement).querySelector('svg');
    const canvas = Object.assign(document.createElement('canvas'), {
      width: sizePx,
      height: sizePx,
    });
    const context = canvas.getContext('2d', { willReadFrequently: true });
    if (!svg || !context) throw new Error('view must contain an SVG, and canvas a 2D context');

    const shapes = svg.cloneNode(true) as SVGElement;
    shapes.querySelectorAll('text').forEach((text) => text.remove());
    const markup = new XMLSerializer().serializeToString(shapes);
    const image = new Image();
    image.src = URL.createObjectURL(new Blob([markup], { type: 'image/svg+xml' }));
    await image.decode();
    context.drawImage(image, 0, 0, sizePx, sizePx);
    URL.revokeObjectURL(image.src);

    const scale = sizePx / svg.width.baseVal.value;
    svg.querySelectorAll('text').forEach((text) => drawText(context, text, scale));
    return canvas.toDataURL('image/png').split(',')[1];
  },
};
