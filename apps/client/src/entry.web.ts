import 'expo-router/entry';
// Routes are split by default, and each layout would ask for the next only once it had loaded.
// Naming the way to Home here puts it in the first bundle.
import './app/_layout';
import './app/(app)/_layout';
import './app/(app)/(tabs)/_layout';
import './app/(app)/(tabs)/index';

// A release build drops the branch, and the module with it.
if (__DEV__) require('./shell/follow-dev-server').followDevServer();
