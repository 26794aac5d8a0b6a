import './services/messages';
import './background-tasks';
import 'expo-router/entry';
