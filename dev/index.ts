import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPreviewApp } from './preview/createPreviewApp';
import { setUpPage } from './preview/setUpPage';

if (setUpPage() === 'phone') registerRootComponent(createPreviewApp());
