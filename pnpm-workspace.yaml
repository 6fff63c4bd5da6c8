packages:
  - apps/*
  - packages/*
  - simulation

# Hoisting also links the workspace's packages for e2e/ and the tests. The root package.json must
# not list them: npm reads it in an install from git, and stops at `workspace:*`.
nodeLinker: hoisted

allowBuilds:
  esbuild: true

overrides:
  "@react-native/metro-config": 0.86.3
