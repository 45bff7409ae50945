/** Returns a drawn photo of a carton as a JPEG data URL, for the photo picker stand-in. */
export function drawSamplePhoto(): string {
  const canvas = Object.assign(document.createElement("canvas"), { width: 600, height: 600 });
  const context = canvas.getContext("2d");
  if (!context) {
    throw new Error("The browser provides no 2D canvas context");
  }
  const shapes = [
    { color: "#E8DCC3", x: 0, y: 0, width: 600, height: 600 },
    { color: "#D2C3A3", x: 0, y: 470, width: 600, height: 130 },
    { color: "#FFFFFF", x: 200, y: 130, width: 200, height: 380 },
    { color: "#B5722B", x: 200, y: 90, width: 200, height: 50 },
    { color: "#B5722B", x: 200, y: 300, width: 200, height: 130 },
    { color: "#3D3A33", x: 240, y: 205, width: 120, height: 22 },
  ];
  for (const { color, x, y, width, height } of shapes) {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  }
  return canvas.toDataURL("image/jpeg");
}
