@import "tailwindcss";
@import "uniwind";

@theme static {
  --color-ground: #191919;
  --color-card: #2a2a2a;
  --color-selected: #383838;
  --color-pressed: #454545;
  --color-hairline: #ffffff17;
  --color-outline: #ffffff38;
  --color-scrim: #000000;

  --color-ink: #f2f2f2;
  --color-muted: #a8a8a8;

  /* Colour means state and nothing else. */
  --color-good: #93e1b6;
  --color-warning: #f2b84b;
  --color-danger: #f87171;
  --color-bluetooth: #8cc7ff;

  --radius-card: 8px;
  --radius-sheet: 18px;
  --spacing-gutter: 18px;

  --font-regular: Geist;
  --font-strong: GeistSemiBold;
  --font-value: GeistMono;
}
