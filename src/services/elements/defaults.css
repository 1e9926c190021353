/* React Native's defaults, for the .web files here. In a layer, so that any style of the app's overrides them. */
@layer defaults {
  .view,
  .text {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
    border: 0 solid;
    background: none;
  }

  .view {
    position: relative;
    z-index: 0;
    display: flex;
    flex: none;
    flex-direction: column;
    align-content: flex-start;
    align-items: stretch;
    min-width: 0;
    min-height: 0;
  }

  .text {
    font:
      14px -apple-system,
      BlinkMacSystemFont,
      'Segoe UI',
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .one-line {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .scroller {
    flex: auto;
    overflow: hidden auto;
  }

  /* A long press on a picture must not offer to save it. */
  .image {
    flex: none;
    pointer-events: none;
    user-select: none;
  }

  /* The image is only the mask of a colour, so it is moved out of its own box. */
  .tinted {
    object-position: -9999px;
    forced-color-adjust: none;
  }

  .settling {
    animation-name: settle;
  }

  button.view {
    cursor: pointer;
    touch-action: manipulation;
  }

  button.view:active {
    opacity: 0.65;
  }

  /* Some browsers would keep a touch on it from the tap guard. */
  button.view:disabled {
    pointer-events: none;
  }
}

@keyframes settle {
  from {
    transform: var(--from);
  }
}
