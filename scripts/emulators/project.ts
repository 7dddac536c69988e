/** With the `demo-` prefix no tool or SDK looks for a real project. */
export const PROJECT_ID = 'demo-szalonka';
