/* The variables come from the app's tokens, through document/themeCss.ts. */
@import './base.css';
@import './layout.css';
@import './controls.css';
@import './choices.css';
@import './results.css';
