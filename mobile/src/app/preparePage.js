/* eslint-env browser */
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { InteractionManager } from 'react-native';
import { z } from 'zod';

// zod compiles its checks with `new Function`, which the page's CSP forbids.
z.config({ jitless: true });

// Without a deadline, lists draw their later rows in an idle callback that a busy browser withholds.
InteractionManager.setDeadline(16);

document.fonts.add(new FontFace('MaterialDesignIcons', `url(${iconFont})`, { display: 'block' }));

// Screens scroll inside the window, as they do on a phone.
Object.assign(document.body.style, { margin: '0', overflow: 'hidden' });
Object.assign(document.getElementById('root').style, { display: 'flex', height: '100dvh' });
