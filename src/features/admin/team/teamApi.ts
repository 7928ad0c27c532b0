import { baseApi } from '@/api/baseApi';
import type { Schemas } from '@/api/types';

export type Member = Schemas['Member'];
export type MemberAccess = Schemas['MemberAccess'];

const teamApi = baseApi.enhanceEndpoints({ addTagTypes: ['Team'] }).injectEndpoints({
  endpoints: (build) => ({
    getTeam: build.query<Schemas['Team'], void>({
      query: () => ({ url: '/users' }),
      providesTags: ['Team'],
    }),
    addMember: build.mutation<MemberAccess, Schemas['NewMember']>({
      query: (data) => ({ url: '/users', method: 'POST', data }),
      invalidatesTags: ['Team'],
    }),
    updateMember: build.mutation<Member, { id: string } & Schemas['MemberUpdate']>({
      query: ({ id, ...data }) => ({ url: `/users/${id}`, method: 'PATCH', data }),
      invalidatesTags: ['Team'],
    }),
    resetMemberPassword: build.mutation<MemberAccess, { id: string } & Schemas['AccessRequest']>({
      query: ({ id, ...data }) => ({ url: `/users/${id}/password-reset`, method: 'POST', data }),
      invalidatesTags: ['Team'],
    }),
  }),
});

export const {
  useGetTeamQuery,
  useAddMemberMutation,
  useUpdateMemberMutation,
  useResetMemberPasswordMutation,
} = teamApi;
