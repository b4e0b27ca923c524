import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    // The Content Security Policy allows no inline fonts.
    assetsInlineLimit: 0,
    rolldownOptions: { input: ['index.html', 'unsubscribe.html'] },
  },
});
