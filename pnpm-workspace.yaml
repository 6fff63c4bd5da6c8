packages:
  - apps/*
  - packages/*
  - simulation

nodeLinker: hoisted

allowBuilds:
  esbuild: true

overrides:
  "@react-native/metro-config": 0.86.3
