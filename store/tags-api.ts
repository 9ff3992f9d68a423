import { addTag, deleteTag, renameTag } from '@/services/questions/manage-tags';

import { api, run } from './api';

export const { useAddTagMutation, useRenameTagMutation, useDeleteTagMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      addTag: build.mutation({ queryFn: run(addTag), invalidatesTags: ['Questions'] }),
      renameTag: build.mutation({ queryFn: run(renameTag), invalidatesTags: ['Questions'] }),
      deleteTag: build.mutation({ queryFn: run(deleteTag), invalidatesTags: ['Questions'] }),
    }),
  });
