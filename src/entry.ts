import './device/random-values';
import './services/messages';
import './background-tasks';
import 'expo-router/entry';
