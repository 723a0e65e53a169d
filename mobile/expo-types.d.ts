// Expo generates expo-env.d.ts only when it starts; a fresh clone needs these types before that.
/// <reference types="expo/types" />
