const shapes = {
  cup: (color: string) => `
    <path d="M23 32h54l-7 50H30z" fill="#fff"/><path d="M27.3 63h45.4L70 82H30z" fill="${color}"/>
    <rect x="20" y="25" width="60" height="9" rx="4" fill="${color}"/>`,
  carton: (color: string) => `
    <path d="M32 32h36v50H32z" fill="#fff"/><path d="M38 15h24v5l6 12H32l6-12z" fill="${color}"/>
    <path d="M32 62q9-7 18 0t18 0v20H32z" fill="${color}"/>`,
  bottle: (color: string) => `
    <path d="M45 22h10v8l11 12v40H34V42l11-12z" fill="#fff"/><path d="M34 60h32v16H34z" fill="${color}"/>
    <rect x="44" y="14" width="12" height="9" rx="2" fill="${color}"/>`,
  pack: (color: string) => `
    <rect x="20" y="24" width="60" height="58" rx="7" fill="#fff"/>
    <path d="M20 38v-7a7 7 0 0 1 7-7h46a7 7 0 0 1 7 7v7z" fill="${color}"/>
    <path d="M31 62h38M31 72h38" stroke="${color}" stroke-width="7" stroke-linecap="round" opacity=".5"/>`,
};

/** Returns a drawing of a branded package as a data URL. */
export function drawPackshot(shape: keyof typeof shapes, brand: string, color: string): string {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="400" height="400">
      <path d="M0 0h100v100H0z" fill="#F4EFE8"/><path d="M0 0h100v100H0z" fill="${color}" opacity=".18"/>
      <ellipse cx="50" cy="83" rx="24" ry="3" opacity=".1"/>${shapes[shape](color)}
      <text x="50" y="52" text-anchor="middle" font-family="Inter, sans-serif" font-size="7.5"
        font-weight="700" fill="${color}">${brand.toUpperCase()}</text>
    </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
