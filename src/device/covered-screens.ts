/** Whether the views of a screen keep their sizes while another screen covers it. */
export const COVERED_VIEWS_KEEP_SIZE: boolean = true;
