import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import tailwindcss from 'tailwindcss'
import { defineConfig } from 'vite'

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url))

export default defineConfig({
  root: here('.'),
  base: '/buyer/',
  plugins: [react()],
  resolve: { alias: { '@': here('src') } },
  css: { postcss: { plugins: [tailwindcss(here('tailwind.config.ts'))] } },
  // Nothing is inlined, so the page's content security policy needs no data: sources.
  build: { assetsInlineLimit: 0 },
})
