@font-face { font-family: Geist; src: url('Geist-Regular.ttf'); font-display: swap; }
@font-face { font-family: Geist; font-weight: 600; src: url('Geist-SemiBold.ttf'); font-display: swap; }
@font-face { font-family: Lora; font-style: italic; src: url('Lora-Italic.ttf'); font-display: swap; }

/* The tokens of the app's `palettes.json`, which is not deployed with the server. */
:root {
  color-scheme: light dark;
  --background: #f7f3ec; --surface: #fffdf9; --inset: #efe9df; --border: #e7e0d4; --foreground: #1a1714; --muted: #6b645b;
}

@media (prefers-color-scheme: dark) {
  :root { --background: #161412; --surface: #211e1b; --inset: #2a2622; --border: #34302b; --foreground: #f7f3ec; --muted: #a79e92; }
}

* { box-sizing: border-box; margin: 0; }

body { display: flex; flex-direction: column; max-width: 42rem; min-height: 100dvh; margin: auto; padding: 16px; background: var(--background); color: var(--foreground); font: 1rem/1.5 Geist, system-ui, sans-serif; overflow-wrap: break-word; }

header, footer { display: flex; flex-wrap: wrap; align-items: center; gap: 0 20px; }

header { justify-content: space-between; }

main { display: flex; flex: 1; flex-direction: column; gap: 12px; padding: 40px 0 24px; }

h1 { font-size: 2rem; font-weight: 600; line-height: 1.15; letter-spacing: -0.025em; }

h2 { font-size: 1.125rem; font-weight: 600; }

p { color: var(--muted); }

a { display: flex; align-items: center; justify-content: center; min-height: 44px; color: inherit; }

a:active { opacity: 0.7; }

footer a { color: var(--muted); font-size: 0.875rem; }

section { display: flex; flex-direction: column; gap: 10px; padding: 20px; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }

.brand { display: flex; align-items: center; gap: 10px; font-size: 1.25rem; font-weight: 600; }

.brand img { width: 40px; height: 40px; }

.hero { margin-top: 8vh; font-size: 2.625rem; }

.hero em { display: block; font-family: Lora, serif; font-weight: 400; }

.introduction { margin-bottom: 12px; font-size: 1.0625rem; }

.chip, .button { padding: 8px 16px; background: var(--inset); font-weight: 600; text-decoration: none; }

.chip { border-radius: 22px; font-size: 0.875rem; }

.button { min-height: 52px; border-radius: 12px; }

.primary { background: var(--foreground); color: var(--background); }

.stores { display: flex; flex-wrap: wrap; gap: 8px; }

.stores .button { flex: 1 1 auto; }
