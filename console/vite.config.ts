import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  build: {
    chunkSizeWarningLimit: 800,
    // The libraries' "use client" lines are for server rendering, which the console does not use.
    rolldownOptions: {
      onwarn: (warning, warn) => warning.code !== 'MODULE_LEVEL_DIRECTIVE' && warn(warning),
    },
  },
});
