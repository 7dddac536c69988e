/** @jsxImportSource preact */
import {hydrate} from 'preact';
import {type Boot, BOOT_ID, ROOT_ID} from './boot';
import {Flow} from './Flow';
import './styles/index.css';

const root = document.getElementById(ROOT_ID);
const boot = document.getElementById(BOOT_ID)?.textContent;

if (root && boot) hydrate(<Flow {...(JSON.parse(boot) as Boot)} />, root);
