@tailwind base;
@tailwind utilities;

@layer base {
  body {
    @apply bg-screen text-base text-body antialiased;
    overflow-wrap: anywhere;
    -webkit-tap-highlight-color: transparent;
  }

  h1,
  h2,
  h3 {
    @apply font-heading font-bold text-heading;
  }

  :focus-visible {
    outline: 2px solid rgb(var(--color-accent));
    outline-offset: 2px;
  }
}
