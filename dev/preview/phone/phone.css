@import '../fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

.loading {
  margin: auto;
  font: 16px Outfit-Regular;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* The app draws the focus state of its fields. */
input,
textarea {
  outline: none;
}

/* Stands in for the platform's picker wheel and date-time picker. */
select,
input[type='date'],
input[type='time'] {
  box-sizing: border-box;
  min-height: 52px;
  padding: 0 12px;
  border: 1.5px solid color-mix(in srgb, CanvasText 20%, transparent);
  border-radius: 14px;
  background: Canvas;
  font: 16px Outfit-Medium !important;
}
